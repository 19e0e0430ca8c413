import { codeRequestSchema, sessionRequestSchema, SIGN_IN_CODE_LENGTH } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useApi, useSessionActions } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/fields';
import { useSubmitForm } from '../../components/forms/useSubmitForm';
import { WelcomeLayout } from './WelcomeLayout';

function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}): ReactNode {
  const api = useApi();
  const form = useSubmitForm({ email: initialEmail }, async (values, parser) => {
    const request = parser.validateInput(codeRequestSchema, values);
    await api.requestSignInCode(request);
    onCodeSent(request.email);
  });
  return (
    <WelcomeLayout
      title="Rowrose"
      message="Do I spray, where, by when, and why? One answer for each of your vineyards."
      form={form}
      submitLabel="Send me a code"
    >
      <TextField
        name="email"
        label="E-mail address"
        hint="There is no password. If you are new here, the code also makes your account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
    </WelcomeLayout>
  );
}

function CodeStep({ email, onRestart }: { email: string; onRestart: () => void }): ReactNode {
  const api = useApi();
  const { startSession } = useSessionActions();
  const form = useSubmitForm({ code: '' }, async ({ code }, parser) => {
    startSession(
      await api.createSession(parser.validateInput(sessionRequestSchema, { email, code })),
    );
  });
  return (
    <WelcomeLayout
      title="Check your e-mail"
      message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}.`}
      form={form}
      submitLabel="Sign in"
    >
      <TextField
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <Button variant="text" label="Get a new code, or change the address" onPress={onRestart} />
    </WelcomeLayout>
  );
}

export function SignInScreen(): ReactNode {
  const [step, setStep] = useState({ email: '', isCodeSent: false });
  if (step.isCodeSent)
    return (
      <CodeStep email={step.email} onRestart={() => setStep({ ...step, isCodeSent: false })} />
    );
  return (
    <EmailStep
      initialEmail={step.email}
      onCodeSent={(email) => setStep({ email, isCodeSent: true })}
    />
  );
}
