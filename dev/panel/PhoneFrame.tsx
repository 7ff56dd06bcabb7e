import Ionicons from '@expo/vector-icons/Ionicons';
import { format } from 'date-fns';
import type { CSSProperties, ReactNode } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Metrics,
} from 'react-native-safe-area-context';

import { ShareSheet } from '@/dev/panel/ShareSheet';
import { useWorld } from '@/dev/panel/useWorld';
import type { World } from '@/dev/simulator/World';

function createMetrics(
  width: number,
  height: number,
  top: number,
  bottom: number,
): Metrics {
  return {
    frame: { x: 0, y: 0, width, height },
    insets: { top, bottom, left: 0, right: 0 },
  };
}

const PHONE_METRICS = {
  320: createMetrics(320, 640, 24, 16),
  390: createMetrics(390, 844, 47, 34),
  430: createMetrics(430, 932, 59, 34),
};

/** `children` is unmounted while the screen is locked. */
export function PhoneFrame({
  world,
  children,
}: {
  world: World;
  children: ReactNode;
}) {
  const { nowMs, frameWidth, isLocked, isUpdating, isOnline } = useWorld(world);
  const { frame, insets } = PHONE_METRICS[frameWidth];
  const size = {
    '--width': `${frame.width}px`,
    '--height': `${frame.height}px`,
  };

  return (
    <section className="phone" aria-label="Phone" style={size as CSSProperties}>
      {isLocked ? (
        <div className="lock-screen">
          <Ionicons name="lock-closed" size={22} color="white" aria-hidden />
          <p>{format(nowMs, 'EEEE d MMMM')}</p>
          <time>{format(nowMs, 'HH:mm')}</time>
          {isUpdating && (
            <p className="notification">Wheelwake is using your location</p>
          )}
          <button
            className="button"
            onClick={() => world.update({ isLocked: false })}
          >
            Unlock
          </button>
        </div>
      ) : (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            {children}
          </SafeAreaInsetsContext>
          <ShareSheet world={world} />
        </SafeAreaFrameContext>
      )}
      {/* CSS draws data-time, so that a test's search for the app's text cannot match it. */}
      <div
        className="status-bar"
        data-time={format(nowMs, 'HH:mm')}
        style={{ height: insets.top }}
        aria-hidden
      >
        {isUpdating && <Ionicons name="navigate" size={14} color="white" />}
        <Ionicons
          name={isOnline ? 'cellular' : 'airplane'}
          size={15}
          color="white"
        />
        <Ionicons name="battery-full" size={22} color="white" />
      </div>
      <div className="home-bar" />
    </section>
  );
}
