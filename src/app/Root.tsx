import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '@/state/services';
import { colors } from '@/tokens/colors';
import { CrashGuard, CrashScreen } from './CrashGuard';
import { RunningApp } from './RunningApp';
import { startUp } from './startUp';

type Phase =
  | { name: 'opening' }
  | { name: 'open'; services: Services }
  | { name: 'failed'; error: unknown };

void preventAutoHideAsync();

export const Root = (): ReactElement => {
  const [phase, setPhase] = useState<Phase>({ name: 'opening' });
  useEffect(() => {
    startUp()
      .then(
        (services) => setPhase({ name: 'open', services }),
        (error) => setPhase({ name: 'failed', error }),
      )
      .finally(hide);
  }, []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <CrashGuard>
          {phase.name === 'open' && <RunningApp services={phase.services} />}
          {phase.name === 'failed' && (
            <CrashScreen title="Coverslip could not open" error={phase.error} />
          )}
        </CrashGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
