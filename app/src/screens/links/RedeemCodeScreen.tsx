import { redemptionSchema } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useApi } from '../../auth/SessionProvider';
import { TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { StackScreen } from '../../components/Screen';

export function RedeemCodeScreen(): ReactNode {
  const api = useApi();
  const form = useEditorForm({ code: '' }, async (values, parser) => {
    await api.redeemInvitation(parser.validateInput(redemptionSchema, values));
  });
  return (
    <StackScreen title="Link a grower">
      <FormBody form={form} submitLabel="Link">
        <TextField
          name="code"
          label="Invitation code"
          hint="The grower makes it under Settings, Sharing."
          placeholder="XXXXX-XXXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
      </FormBody>
    </StackScreen>
  );
}
