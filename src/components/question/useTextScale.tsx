import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { textStyles } from '@/tokens/type';

/**
 * How much text is enlarged. Render the `probe`: it is measured, since a
 * browser enlarges text without reporting a font scale.
 */
export const useTextScale = (): { scale: number; probe: ReactElement } => {
  const { fontScale } = useWindowDimensions();
  const [scale, setScale] = useState(Math.min(2, fontScale));
  const probe = (
    <AppText
      aria-hidden
      kind="action"
      style={styles.probe}
      onLayout={({ nativeEvent: { layout } }) => {
        // On web a screen that another one covers measures as nothing.
        if (layout.height > 0) setScale(layout.height / LINE_PT);
      }}
    >
      {'\u00a0'}
    </AppText>
  );
  return { scale, probe };
};

const LINE_PT = textStyles.action.lineHeight;

const styles = StyleSheet.create({
  probe: { position: 'absolute', pointerEvents: 'none' },
});
