import {useEffect, useState} from 'react';
import {getApiUrl} from '../../src/config/apiUrl';
import {findLatestSignInCode} from '../signInCodes';
import './desktop.css';

const POLL_INTERVAL_MS = 1500;

const TEST_LOGINS = {
  'new@wellmet.test': 'Has no profile yet',
  'early@wellmet.test': 'Has early access',
  'ticket@wellmet.test': 'Holds a ticket',
  'picks@wellmet.test': 'Has picks to make',
  'matched@wellmet.test': 'Has matches and chats',
  'tom@wellmet.test': 'Chats with matched@',
  'staff@wellmet.test': 'Hosts the events',
};

function useLatestSignInCode() {
  const [latestCode, setLatestCode] = useState(null);

  useEffect(() => {
    async function fetchLatestCode() {
      try {
        const response = await fetch(`${getApiUrl()}/dev/mail`);
        setLatestCode(findLatestSignInCode(await response.json()));
      } catch {
        // The API is starting or restarting.
        setLatestCode(null);
      }
    }
    const timer = setInterval(fetchLatestCode, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return latestCode;
}

/** The app runs in an iframe, so that its window has a phone's dimensions. */
export default function DesktopFrame() {
  const latestCode = useLatestSignInCode();

  return (
    <main className="desktop">
      <iframe title="Wellmet" src="/" />
      <aside>
        <h2>Test logins</h2>
        <dl>
          {Object.entries(TEST_LOGINS).map(([email, description]) => (
            <div key={email}>
              <dt>{email}</dt>
              <dd>{description}</dd>
            </div>
          ))}
        </dl>
        <h2>Latest sign-in code</h2>
        <output>{latestCode?.code}</output>
        <p>{latestCode?.recipient ?? 'Ask for a code and it appears here.'}</p>
      </aside>
    </main>
  );
}
