import { useEffect, useRef, useState } from 'react';

import { chooseFiles } from '@dev/browser/fileTransfer';
import { LAUNCH_URL } from '@dev/scenarios/launchUrl';
import { SCENARIOS } from '@dev/scenarios/scenarios';

import { READY_MESSAGE, type PanelCommand } from './panelCommands';

/** The dev panel, beside an iframe that gives the app the window dimensions of a phone. */
export function DevPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isAppReady, setIsAppReady] = useState(false);

  useEffect(() => {
    function handleMessage({ data }: MessageEvent<unknown>) {
      if (data === READY_MESSAGE) setIsAppReady(true);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function sendCommand(command: PanelCommand) {
    frameRef.current?.contentWindow?.postMessage(command, LAUNCH_URL.origin);
  }

  async function shareFiles() {
    sendCommand({ type: 'shareFiles', files: await chooseFiles() });
  }

  return (
    <div className="dev-page">
      <iframe ref={frameRef} title="Sealfolio" src={LAUNCH_URL.href} />
      <aside>
        <h1>Dev preview</h1>
        <p>
          The phone and OpenKeychain are simulated. The encryption is real. Escape acts as Back.
        </p>
        <h2>Reset to a scenario</h2>
        {SCENARIOS.map(({ name, description }) => (
          <p key={name}>
            <a href={`/?scenario=${name}`}>{name}</a>
            {description}
          </p>
        ))}
        <h2>Tools</h2>
        <button disabled={!isAppReady} onClick={() => sendCommand({ type: 'downloadSecretKey' })}>
          Download test secret key
        </button>
        <button disabled={!isAppReady} onClick={shareFiles}>
          Share a file to Sealfolio
        </button>
      </aside>
    </div>
  );
}
