import {
  formatRelativeDay,
  invitationInputSchema,
  linkRoleSchema,
  ROLE_LABELS,
  type CreatedInvitation,
  type LinkRole,
} from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useInvitations } from '../../api/collaborationQueries';
import { useAction } from '../../api/useAction';
import { useVineyards } from '../../api/vineyardQueries';
import { useApi } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField, FieldFrame, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useSubmitForm } from '../../components/forms/useSubmitForm';
import { ChoiceRow, SwitchRow } from '../../components/rows';
import { StackScreen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../services';
import { toggleItem } from '../../utils/collections';
import { useAdviceContext } from '../../utils/useAdviceContext';

const ROLE_OPTIONS = linkRoleSchema.options.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
}));

const ROLE_HINTS: Record<LinkRole, string> = {
  technician: 'A technician sees your dashboards and register, and can log records for you.',
  org_manager: 'An organisation sees your dashboards and register, and can change nothing.',
};

function InvitationFields(): ReactNode {
  const { data: vineyards = [] } = useVineyards();
  const { value: role } = useField<LinkRole>('role');
  const {
    value: vineyardIds,
    error,
    setValue: setVineyardIds,
  } = useField<string[] | null>('vineyard_ids');
  return (
    <>
      <ChoiceField
        name="role"
        label="Who is it for?"
        control="segments"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[role]}
      />
      <SwitchRow
        title="All my vineyards"
        subtitle="Including any that I add later"
        isOn={vineyardIds === null}
        onChange={(isOn) => setVineyardIds(isOn ? null : [])}
      />
      {vineyardIds && (
        <FieldFrame label="Vineyards to share" error={error}>
          {vineyards.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              title={name}
              isOn={vineyardIds.includes(id)}
              onChange={() => setVineyardIds(toggleItem(vineyardIds, id))}
            />
          ))}
        </FieldFrame>
      )}
    </>
  );
}

function InvitationCode({
  invitation: { code, expires_at },
}: {
  invitation: CreatedInvitation;
}): ReactNode {
  const { shareText } = useServices().device;
  const { runAction } = useAction();
  const expiryDay = formatRelativeDay(expires_at, useAdviceContext());
  return (
    <ScrollContent>
      <Card tone="low">
        <AppText variant="display" selectable isCentred>
          {code}
        </AppText>
        <AppText variant="secondary" isCentred>
          It works once, until {expiryDay}. It is shown only now.
        </AppText>
      </Card>
      <Button
        icon="share-outline"
        label="Send the code"
        onPress={() => runAction(() => shareText(`Here is my Rowrose invitation code: ${code}`))}
      />
    </ScrollContent>
  );
}

export function InvitationEditorScreen(): ReactNode {
  const api = useApi();
  const { refetch } = useInvitations();
  const [invitation, setInvitation] = useState<CreatedInvitation | null>(null);
  const form = useSubmitForm({ role: 'technician', vineyard_ids: null }, async (values, parser) => {
    setInvitation(await api.createInvitation(parser.validateInput(invitationInputSchema, values)));
    void refetch();
  });
  return (
    <StackScreen title="Invitation code">
      {invitation ? (
        <InvitationCode invitation={invitation} />
      ) : (
        <FormBody form={form} submitLabel="Make the code">
          <InvitationFields />
        </FormBody>
      )}
    </StackScreen>
  );
}
