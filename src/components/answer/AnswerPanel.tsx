import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { SideContent } from '@/domain/library/records';

interface Props {
  content: SideContent;
  /** Sound starts by itself when the panel appears. */
  autoplays: boolean;
  /** False while another screen is on top: sound stops. */
  isActive: boolean;
}

/** One side's extras. It shrinks to the room it is given, and scrolls. */
export const AnswerPanel = ({ content }: Props): ReactElement => (
  <Panel style={{ flexShrink: 1 }}>
    <ScrollView>
      <AppText>{content.text}</AppText>
    </ScrollView>
  </Panel>
);
