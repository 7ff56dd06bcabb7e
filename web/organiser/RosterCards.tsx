import { mdiKeyOutline, mdiPound, mdiRefresh } from '@mdi/js';
import { useState } from 'react';

import type { Roster } from '@/lib/contracts/organiserCalls';
import { describeFailure } from '@/lib/text/failures';
import { formatCount } from '@/lib/text/quantities';
import { bibSchema } from '@/lib/contracts/event';
import { organiserApi } from '@/web/organiser/api';
import { ConfirmButton } from '@/web/organiser/Dialog';
import { QueryFallback } from '@/web/organiser/QueryFallback';
import { Button } from '@/web/shared/Button';
import { Card } from '@/web/shared/Card';
import { ErrorText, InputField } from '@/web/shared/Field';

const MAX_LISTED_CLAIM_COUNT = 20;

function TeamCodeList({ code, teamCodes }: Roster & { code: string }) {
  const [replaceTeamCode] = organiserApi.useReplaceTeamCodeMutation();
  if (teamCodes.length === 0)
    return <p className="hint">Add a team and save to get its code.</p>;
  return (
    <>
      <p className="hint">
        Give each team its code. Supporters need it to watch a rider who shares
        with their team only.
      </p>
      <ul className="roster-list">
        {teamCodes.map(({ team, teamCode }) => (
          <li key={team} className="row">
            <div className="grow">
              <p>{team}</p>
              <code className="code">{teamCode}</code>
            </div>
            <ConfirmButton
              button={{
                label: 'Replace',
                'aria-label': `Replace the code of ${team}`,
              }}
              title={`Replace the code of ${team}?`}
              message="The old code stops working at once, and anyone watching with it is asked for the new one."
              confirmLabel="Replace code"
              onConfirm={() =>
                replaceTeamCode({ code, team, teamCode }).unwrap()
              }
            />
          </li>
        ))}
      </ul>
    </>
  );
}

function ClaimList({ code, claims }: Roster & { code: string }) {
  const [releaseBib] = organiserApi.useReleaseBibMutation();
  const [searchText, setSearchText] = useState('');
  if (claims.length === 0)
    return <p className="hint">No rider has claimed a bib yet.</p>;

  const searchedBib = bibSchema.safeParse(searchText).data;
  const matches = claims.filter(
    ({ bib, team }) =>
      bib === searchedBib ||
      (team ?? '').toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const listedClaims = matches.slice(0, MAX_LISTED_CLAIM_COUNT);
  return (
    <>
      <InputField
        label="Find a bib or team"
        type="search"
        hint={`Showing ${listedClaims.length} of ${formatCount(claims.length, 'claimed bib')}.`}
        value={searchText}
        onChange={({ target }) => setSearchText(target.value)}
      />
      <ul className="roster-list">
        {listedClaims.map(({ bib, team, claimedAt }) => (
          <li key={bib} className="row">
            <div className="grow">
              <strong>Bib {bib}</strong>
              <p className="hint">{team ?? 'No team'}</p>
            </div>
            <ConfirmButton
              button={{ label: 'Release', 'aria-label': `Release bib ${bib}` }}
              title={`Release bib ${bib}?`}
              message="Its rider leaves the event, their links stop working and their live track is erased. The bib can then be claimed again."
              confirmLabel="Release bib"
              onConfirm={() => releaseBib({ code, bib, claimedAt }).unwrap()}
            />
          </li>
        ))}
      </ul>
    </>
  );
}

export function RosterCards({ code }: { code: string }) {
  const query = organiserApi.useGetRosterQuery({ code });
  if (!query.data)
    return <QueryFallback subject="team codes and bibs" query={query} />;
  return (
    <div className="columns">
      <Card icon={mdiKeyOutline} title="Team codes">
        <TeamCodeList code={code} {...query.data} />
      </Card>
      <Card
        icon={mdiPound}
        title="Claimed bibs"
        detail={
          <Button
            variant="secondary"
            label="Refresh"
            icon={mdiRefresh}
            isLabelHidden
            isBusy={query.isFetching}
            onClick={query.refetch}
          />
        }
      >
        <ErrorText message={query.error && describeFailure(query.error)} />
        <ClaimList code={code} {...query.data} />
      </Card>
    </div>
  );
}
