import { ROLE_LABELS, roleRequestSchema, type Role } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useApi, useSessionActions } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField, useField } from '../../components/forms/fields';
import { useSubmitForm } from '../../components/forms/useSubmitForm';
import { ChoiceRow } from '../../components/rows';
import { createOptions } from '../../utils/collections';
import { WelcomeLayout } from './WelcomeLayout';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  grower: 'I look after my own vineyards',
  technician: 'I advise growers and visit their vineyards',
  org_manager: 'I manage a co-operative or a producer organisation',
};

function RoleFields(): ReactNode {
  const { value: role, setValue: setRole } = useField<Role>('role');
  return (
    <>
      <Card>
        {createOptions(ROLE_LABELS).map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={label}
            subtitle={ROLE_DESCRIPTIONS[value]}
            isOn={value === role}
            onChange={() => setRole(value)}
          />
        ))}
      </Card>
      <TextField
        name="display_name"
        label={role === 'org_manager' ? 'Name of the organisation' : 'Your name'}
        autoComplete="name"
        autoCapitalize="words"
      />
    </>
  );
}

export function RoleScreen(): ReactNode {
  const api = useApi();
  const { updateUser, signOut } = useSessionActions();
  const form = useSubmitForm({ role: 'grower', display_name: '' }, async (values, parser) => {
    updateUser(await api.chooseRole(parser.validateInput(roleRequestSchema, values)));
  });
  return (
    <WelcomeLayout
      title="Welcome"
      message="How will you use Rowrose? An account keeps its role."
      form={form}
      submitLabel="Continue"
    >
      <RoleFields />
      <Button variant="text" label="Use another account" onPress={signOut} />
    </WelcomeLayout>
  );
}
