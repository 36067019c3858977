// Starts the API, Metro and the browser preview. When one exits, all stop.
import {parseArgs} from 'node:util';
import concurrently from 'concurrently';

// For a real phone, pass this computer's LAN address: `npm run dev -- --host 192.168.1.20`.
const {host} = parseArgs({
  options: {host: {type: 'string', default: '127.0.0.1'}},
}).values;

console.log(`
  Preview  http://localhost:5173
  API      http://${host}:8000
  Metro    http://${host}:8081
`);

const {result} = concurrently(
  [
    {
      name: 'api',
      command: `.venv/bin/python -m dev --host ${host} --port 8000`,
      cwd: 'server',
      env: {PYTHONUNBUFFERED: '1'},
    },
    {
      name: 'metro',
      command: `react-native start --host ${host} --no-interactive`,
    },
    {
      name: 'preview',
      command: 'vite dev/preview',
      env: {VITE_API_URL: `http://${host}:8000`},
    },
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
);

// concurrently has already printed which command failed.
result.catch(() => {
  process.exitCode = 1;
});
