import { renderComponent } from '../../../../dev/testing/renderComponent';
import { pressButton } from '../../../../dev/testing/userActions';
import { SearchSheet } from './SearchSheet';

describe('SearchSheet', () => {
  it('reports the value of the pressed option', async () => {
    const onChange = jest.fn();
    renderComponent(
      <SearchSheet
        isOpen
        title="Country"
        searchLabel="Search"
        emptyMessage="No countries"
        getSections={() => [{ data: [{ value: 'OM', label: 'Oman' }] }]}
        onChange={onChange}
        onClose={jest.fn()}
      />,
    );

    await pressButton('Oman');

    expect(onChange).toHaveBeenCalledWith('OM');
  });
});
