import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { App } from '@/app/App';
import { THEMES } from '@/constants/themes';
import { DeviceSection } from '@/dev/panel/DeviceSection';
import { EventSection } from '@/dev/panel/EventSection';
import { FilesSection } from '@/dev/panel/FilesSection';
import { HealthSection } from '@/dev/panel/HealthSection';
import { HistorySection } from '@/dev/panel/HistorySection';
import { LocationSection } from '@/dev/panel/LocationSection';
import { NotificationSection } from '@/dev/panel/NotificationSection';
import { PhoneFrame } from '@/dev/panel/PhoneFrame';
import { RouteProgress } from '@/dev/panel/RouteProgress';
import { RouteSection } from '@/dev/panel/RouteSection';
import { SensorSection } from '@/dev/panel/SensorSection';
import { SignInSection } from '@/dev/panel/SignInSection';
import type { Simulator } from '@/dev/simulator/startSimulator';

import './panel.css';
import './phone.css';

function Page({ children }: { children: ReactNode }) {
  // Under names of their own, so that they cannot hide a font that the app fails to load.
  useFonts({ PanelMedium: Barlow_500Medium, PanelBold: Barlow_700Bold });
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorVariables = Object.fromEntries(
    Object.entries(THEMES[colorScheme]).map(([name, color]) => [
      `--${name}`,
      color,
    ]),
  );
  return (
    <main className="page" style={{ ...colorVariables, colorScheme }}>
      {children}
    </main>
  );
}

export function NoticePage({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <Page>
      <div className="panel" role="alert">
        <h1>{title}</h1>
        <p>{message}</p>
      </div>
    </Page>
  );
}

export function SimulatorPage({ simulator }: { simulator: Simulator }) {
  const { world, services } = simulator;
  return (
    <Page>
      <PhoneFrame world={world}>
        <App services={services} />
      </PhoneFrame>
      <section className="panel" aria-label="Simulator">
        <header>
          <h1>Simulator</h1>
          <RouteProgress simulator={simulator} />
        </header>
        <div className="columns">
          <div>
            <RouteSection simulator={simulator} />
            <NotificationSection world={world} />
            <HistorySection services={services} />
            {services.backend && (
              <EventSection siteUrl={services.backend.siteUrl} />
            )}
            <SignInSection world={world} />
          </div>
          <div>
            <DeviceSection simulator={simulator} />
            <LocationSection world={world} />
            <SensorSection world={world} />
            <HealthSection world={world} />
            <FilesSection />
          </div>
        </div>
      </section>
    </Page>
  );
}
