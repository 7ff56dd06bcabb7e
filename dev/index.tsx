import '@expo/metro-runtime';
import 'expo';

import { createRoot } from 'react-dom/client';

import { NoticePage, SimulatorPage } from '@/dev/panel/SimulatorPage';
import { acquireTabLock } from '@/dev/simulator/browserStorage';
import { startSimulator } from '@/dev/simulator/startSimulator';

const root = createRoot(document.getElementById('root')!);

function showNotice(title: string, message: string): void {
  root.render(<NoticePage title={title} message={message} />);
}

async function startPage(): Promise<void> {
  await acquireTabLock(() =>
    showNotice(
      'Wheelwake is open in another tab',
      'Only one tab at a time can open the database. Close the other tab, and the app starts here.',
    ),
  );
  root.render(<SimulatorPage simulator={await startSimulator()} />);
}

startPage().catch((error: Error) => {
  console.error(error);
  showNotice('The simulator could not start', error.message);
});
