import OfflineBanner from './OfflineBanner';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

export default function FormScreen({header, footer, scrollViewRef, children}) {
  return (
    <Screen header={header} footer={footer}>
      <OfflineBanner />
      <ScrollContent ref={scrollViewRef}>{children}</ScrollContent>
    </Screen>
  );
}
