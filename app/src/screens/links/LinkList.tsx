import { useNavigation } from '@react-navigation/native';
import { formatCount, formatQuantity, joinParts, ROLE_LABELS, type Link } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useLinks } from '../../api/collaborationQueries';
import { useAction } from '../../api/useAction';
import { useApi, useUser } from '../../auth/SessionProvider';
import { PersonAvatar } from '../../components/Avatar';
import { Button, IconButton, type ButtonAction } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryList } from '../../components/QueryList';
import { ListRow } from '../../components/rows';

function LinkCard({ link }: { link: Link }): ReactNode {
  const api = useApi();
  const user = useUser();
  const { confirmAction } = useAction();
  const isGrower = link.grower_id === user.id;
  const name = isGrower ? link.user_name : link.grower_name;
  const confirmation = {
    title: `End the link with ${name}?`,
    message:
      'Access ends at once. Planned visits are cancelled and the vineyards leave any lots. The register stays whole.',
    confirmLabel: 'End link',
  };
  return (
    <Card>
      <ListRow
        leading={<PersonAvatar name={name} />}
        title={name}
        subtitle={joinParts(
          [
            isGrower && ROLE_LABELS[link.role],
            formatCount(link.vineyard_count, 'vineyard'),
            formatQuantity(link.area_ha, 'ha', user.units),
          ],
          ' · ',
        )}
        trailing={
          <IconButton
            label={`End the link with ${name}`}
            icon="person-remove-outline"
            onPress={() => confirmAction(confirmation, () => api.deleteLink(link.id))}
          />
        }
      />
    </Card>
  );
}

export function LinkList({ header }: { header?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isGrower = useUser().role === 'grower';
  const query = useLinks();
  const action: ButtonAction = isGrower
    ? {
        label: 'Make an invitation code',
        icon: 'key-outline',
        onPress: () => navigation.navigate('InvitationEditor'),
      }
    : {
        label: 'Enter an invitation code',
        icon: 'key-outline',
        onPress: () => navigation.navigate('RedeemCode'),
      };
  const emptyText = isGrower
    ? {
        title: 'Only you see your vineyards',
        message: 'Give a code to your technician or your organisation to share them.',
      }
    : {
        title: 'No growers linked yet',
        message: 'Ask each grower for an invitation code. They make one under Settings, Sharing.',
      };
  return (
    <QueryList
      query={query}
      items={query.data}
      header={header}
      renderItem={(link) => <LinkCard link={link} />}
      emptyState={{ icon: 'people-outline', ...emptyText, action }}
      footer={<Button {...action} />}
    />
  );
}
