import { mdiAccountLockOutline } from '@mdi/js';
import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import { useState } from 'react';

import { throwAuthFailure, useAccount } from '@/web/organiser/account';
import { SignInForm, type Login } from '@/web/organiser/SignInForm';
import { Workspace } from '@/web/organiser/Workspace';
import { Button } from '@/web/shared/Button';
import { MessageCard, SkeletonCards } from '@/web/shared/Card';
import { ErrorText } from '@/web/shared/Field';
import { Page } from '@/web/shared/Page';
import { useAsyncAction } from '@/web/shared/useAsyncAction';

export interface OrganiserPageProps {
  auth: Auth;
  functions: Functions;
  /** The first values of the sign-in form. */
  initialLogin?: Login;
}

function MissingRoleCard({ auth, email }: { auth: Auth; email: string }) {
  const { runAction, isBusy, failureMessage } = useAsyncAction();
  const refreshToken = async () =>
    auth.currentUser?.getIdToken(true).catch(throwAuthFailure);
  return (
    <MessageCard
      icon={mdiAccountLockOutline}
      tone="warning"
      title="This account can’t organise events"
      message={`Ask whoever runs this site to make ${email} an organiser.`}
    >
      <ErrorText message={failureMessage} />
      <Button
        label="Check again"
        isBusy={isBusy}
        onClick={() => runAction(refreshToken)}
      />
      <Button
        variant="secondary"
        label="Sign out"
        onClick={() => auth.signOut()}
      />
    </MessageCard>
  );
}

export function OrganiserPage({
  auth,
  functions,
  initialLogin,
}: OrganiserPageProps) {
  const account = useAccount(auth);
  const organiser = account?.isOrganiser ? account : null;
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  // A form with unsaved changes outlasts an expired session, hidden until its owner is back.
  const [owner, setOwner] = useState(organiser);
  if (owner !== organiser && (organiser || !hasUnsavedChanges))
    setOwner(organiser);

  return (
    <>
      {!organiser && (
        <Page>
          {account === undefined && <SkeletonCards label="Signing in" />}
          {account === null && (
            <SignInForm {...{ auth, initialLogin, hasUnsavedChanges }} />
          )}
          {account && <MissingRoleCard auth={auth} email={account.email} />}
        </Page>
      )}
      {owner && (
        <div key={owner.uid} hidden={!organiser}>
          <Workspace
            functions={functions}
            email={owner.email}
            hasUnsavedChanges={hasUnsavedChanges}
            onDirtyChange={setHasUnsavedChanges}
            onSignOut={() => auth.signOut()}
          />
        </div>
      )}
    </>
  );
}
