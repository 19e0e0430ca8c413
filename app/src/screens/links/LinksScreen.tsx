import { formatRelativeDay, ROLE_LABELS } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useInvitations } from '../../api/collaborationQueries';
import { useAction } from '../../api/useAction';
import { useApi } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/rows';
import { StackScreen } from '../../components/Screen';
import { useAdviceContext } from '../../utils/useAdviceContext';
import { LinkList } from './LinkList';

function UnusedCodesCard(): ReactNode {
  const api = useApi();
  const context = useAdviceContext();
  const { runAction } = useAction();
  const { data: invitations = [] } = useInvitations();
  if (invitations.length === 0) return null;
  return (
    <Card title="Unused codes">
      {invitations.map(({ id, role, expires_at }) => (
        <ListRow
          key={id}
          icon="key-outline"
          title={ROLE_LABELS[role]}
          subtitle={`Valid until ${formatRelativeDay(expires_at, context)}`}
          trailing={
            <Button
              variant="text"
              label="Withdraw"
              onPress={() => runAction(() => api.deleteInvitation(id))}
            />
          }
        />
      ))}
    </Card>
  );
}

export function LinksScreen(): ReactNode {
  return (
    <StackScreen title="Sharing" subtitle="Links and invitation codes">
      <LinkList header={<UnusedCodesCard />} />
    </StackScreen>
  );
}
