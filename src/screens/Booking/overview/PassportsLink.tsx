import type { ReactElement } from 'react';
import { Card, InfoRow } from '../../../components/ui';
import { usePassportAccessTexts } from '../usePassportAccessTexts';
import type { WorkspaceProps } from '../workspace';

export function PassportsLink({
  booking,
  actions,
}: WorkspaceProps): ReactElement {
  const { sharing, removal } = usePassportAccessTexts(booking);

  return (
    <Card onPress={() => actions.showSection('travellers')}>
      <InfoRow
        icon="shield-lock-outline"
        title={sharing}
        description={removal}
      />
    </Card>
  );
}
