import {act, screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {
  BottomSheet,
  Button,
  MessageDialog,
  OverlayBackground,
} from '../../src/components';
import {renderScreen} from '../support';

function ReportFlow() {
  const [step, setStep] = useState('sheet');
  return (
    <>
      <BottomSheet
        title="Report"
        isVisible={step === 'sheet'}
        onClose={() => setStep(null)}>
        <Button label="Send" onPress={() => setStep('dialog')} />
      </BottomSheet>
      <MessageDialog
        title="Report sent"
        isVisible={step === 'dialog'}
        onClose={() => setStep(null)}
      />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('the Close button closes a sheet', async () => {
  await renderScreen(<ReportFlow />);

  await userEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.queryByText('Report')).toBeNull();
});

test('a dialog opens while a sheet is closing', async () => {
  await renderScreen(<ReportFlow />);

  await userEvent.press(screen.getByRole('button', {name: 'Send'}));

  expect(screen.getByText('Report sent')).toBeOnTheScreen();
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderScreen(
    <OverlayBackground>
      <Button label="Behind" />
      <ReportFlow />
    </OverlayBackground>,
  );
  expect(screen.queryByRole('button', {name: 'Behind'})).toBeNull();

  await userEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.getByRole('button', {name: 'Behind'})).toBeVisible();
});

test('Android Back closes a sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(<ReportFlow />);
  const [[, handleBackPress]] = addListener.mock.calls;

  act(() => {
    handleBackPress();
  });

  expect(screen.queryByText('Report')).toBeNull();
});
