import { zodResolver } from '@hookform/resolvers/zod';
import { mdiFlagCheckered } from '@mdi/js';
import type { FirebaseError } from 'firebase/app';
import {
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { throwAuthFailure } from '@/web/organiser/account';
import { Button } from '@/web/shared/Button';
import { MessageCard } from '@/web/shared/Card';
import { ErrorText, InputField } from '@/web/shared/Field';
import { useAsyncAction } from '@/web/shared/useAsyncAction';

const loginSchema = z.object({
  email: z.string().check(z.trim(), z.email('Enter your email address.')),
  password: z.string().check(z.minLength(1, 'Enter your password.')),
});

export type Login = z.output<typeof loginSchema>;

interface Props {
  auth: Auth;
  initialLogin?: Login;
  hasUnsavedChanges: boolean;
}

export function SignInForm({ auth, initialLogin, hasUnsavedChanges }: Props) {
  const form = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: initialLogin,
  });
  const { errors } = form.formState;
  const { runAction, isBusy, failureMessage } = useAsyncAction();
  const [resetEmail, setResetEmail] = useState<string | null>(null);

  const signIn = ({ email, password }: Login) =>
    runAction(() =>
      signInWithEmailAndPassword(auth, email, password).catch(throwAuthFailure),
    );

  async function resetPassword() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    await sendPasswordResetEmail(auth, email).catch((error: FirebaseError) => {
      // The page does not reveal which addresses have an account.
      if (error.code !== 'auth/user-not-found') throwAuthFailure(error);
    });
    setResetEmail(email);
  }

  return (
    <MessageCard
      icon={mdiFlagCheckered}
      title="Organiser sign-in"
      message={
        hasUnsavedChanges
          ? 'You were signed out. Sign in again to get back to your unsaved changes.'
          : 'Publish an event for riders to join and supporters to follow.'
      }
    >
      <form className="stack" noValidate onSubmit={form.handleSubmit(signIn)}>
        <InputField
          label="Email"
          type="email"
          autoComplete="username"
          error={errors.email?.message}
          {...form.register('email')}
        />
        <InputField
          label="Password"
          type="password"
          autoComplete="current-password"
          error={errors.password?.message}
          {...form.register('password')}
        />
        <ErrorText message={failureMessage} />
        <Button type="submit" label="Sign in" isBusy={isBusy} />
        <Button
          variant="text"
          label="Forgot your password?"
          disabled={isBusy}
          onClick={() => runAction(resetPassword)}
        />
        {resetEmail && (
          <p role="alert">
            If {resetEmail} has an account, a link to set a new password is on
            its way there.
          </p>
        )}
      </form>
    </MessageCard>
  );
}
