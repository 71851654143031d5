import { render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('react-native-date-picker', () => 'DatePicker');

const DATE = new Date('1990-04-18T12:00');

function renderPicker({ isOpen = true } = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NativeDatePicker
      isOpen={isOpen}
      mode="date"
      value={DATE}
      locale="ar"
      colorScheme="dark"
      title="تاريخ الميلاد"
      confirmLabel="تأكيد"
      cancelLabel="إلغاء"
      {...handlers}
    />,
  );
  return handlers;
}

describe('NativeDatePicker', () => {
  it("opens a modal in the app's language and colour scheme", () => {
    renderPicker();

    expect(screen.root.props).toMatchObject({
      modal: true,
      open: true,
      date: DATE,
      locale: 'ar',
      theme: 'dark',
      confirmText: 'تأكيد',
      cancelText: 'إلغاء',
    });
  });

  it("does not mount the library's picker while closed", () => {
    renderPicker({ isOpen: false });

    expect(screen.toJSON()).toBeNull();
  });

  it('reports the confirmed date', () => {
    const { onConfirm } = renderPicker();

    screen.root.props.onConfirm(DATE);

    expect(onConfirm).toHaveBeenCalledWith(DATE);
  });

  it('reports a cancellation', () => {
    const { onCancel } = renderPicker();

    screen.root.props.onCancel();

    expect(onCancel).toHaveBeenCalled();
  });
});
