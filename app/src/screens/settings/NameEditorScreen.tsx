import { accountUpdateSchema } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useApi, useSessionActions, useUser } from '../../auth/SessionProvider';
import { TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { StackScreen } from '../../components/Screen';

export function NameEditorScreen(): ReactNode {
  const api = useApi();
  const { updateUser } = useSessionActions();
  const form = useEditorForm({ display_name: useUser().display_name }, async (values, parser) => {
    updateUser(await api.updateAccount(parser.validateInput(accountUpdateSchema, values)));
  });
  return (
    <StackScreen title="Your name">
      <FormBody form={form} submitLabel="Save name">
        <TextField
          name="display_name"
          label="Name"
          hint="People you are linked with see it, and so do your exports."
          autoCapitalize="words"
        />
      </FormBody>
    </StackScreen>
  );
}
