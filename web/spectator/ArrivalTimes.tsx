import type { Arrival } from '@/web/spectator/arrival';
import {
  formatCountdown,
  formatElapsedTime,
  type EventClock,
} from '@/web/spectator/eventClock';

const PAST_TIME_LABELS = {
  passed: 'Passed at',
  finished: 'Arrived at',
  lastSeen: 'Last seen here at',
};

interface Props {
  arrival: Arrival;
  clock: EventClock;
  now: number;
}

export function ArrivalTimes({ arrival, clock, now }: Props) {
  const renderTime = (time: number) => (
    <time dateTime={new Date(time).toISOString()}>
      {clock.formatOtherDay(time, now)}{' '}
      <span className="figure">
        {clock
          .formatTimeParts(time)
          .map(({ type, value }) =>
            type === 'dayPeriod' ? <small key={type}>{value}</small> : value,
          )}
      </span>{' '}
    </time>
  );
  const renderEstimate = (label: string, time: number | null) =>
    time !== null && (
      <p className="arrival">
        {renderTime(time)}
        <strong>{formatCountdown(time, now)}</strong> <span>{label}</span>
      </p>
    );

  switch (arrival.kind) {
    case 'expected':
      return (
        <div className="estimates">
          {renderEstimate('allowing for hills', arrival.terrainTime)}
          {renderEstimate('at current pace', arrival.paceTime)}
        </div>
      );
    case 'passed':
    case 'lastSeen':
    case 'finished': {
      const { kind, time } = arrival;
      if (time === null)
        return <p className="arrival">The rider is past this stop.</p>;
      const elapsedS = (now - time) / 1000;
      return (
        <p className="arrival">
          <span>{PAST_TIME_LABELS[kind]}</span>
          {renderTime(time)}
          <strong>
            {elapsedS < 60 ? 'just now' : `${formatElapsedTime(elapsedS)} ago`}
          </strong>
        </p>
      );
    }
    case 'present':
      return (
        <div className="estimates">
          <p className="arrival figure">At the stop now</p>
        </div>
      );
    case 'notReached':
      return <p className="arrival">The ride ended before here.</p>;
    case 'unknown':
      return (
        <p className="arrival">
          A time shows once the rider is following the course.
        </p>
      );
  }
}
