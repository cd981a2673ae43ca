import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '@/tokens/colors';
import { NoPreview } from './Preview';

const WHOLE_PAGE = 2;

export const PagePreview = ({
  url,
  page,
}: {
  url: string;
  page: number;
}): ReactElement => {
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isUnreadable) return <NoPreview />;
  return (
    // The native view would take the tap that ticks the page.
    <View style={[StyleSheet.absoluteFill, styles.inert]}>
      <Pdf
        source={{ uri: url }}
        page={page}
        singlePage
        fitPolicy={WHOLE_PAGE}
        style={styles.page}
        onError={() => setIsUnreadable(true)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  page: { flex: 1, backgroundColor: colors.quiet },
});
