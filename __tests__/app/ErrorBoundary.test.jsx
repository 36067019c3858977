import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import ErrorBoundary from '../../src/screens/launch/ErrorBoundary';
import {pressButton, renderScreen} from '../support';

test('"Start again" mounts the tree that threw', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('Render failure');
  });
  await renderScreen(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Start again');

  expect(screen.getByText('Recovered')).toBeVisible();
});
