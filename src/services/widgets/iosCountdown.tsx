import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetFace } from '@/domain/widgets/snapshot';

type Props = WidgetFace & Record<'page' | 'text' | 'textSoft' | 'gold', string>;

// This runs as source text in the widget's own process. It can use only its
// arguments and SwiftUI's names, so the colours arrive as props.
const layout = (props: Props, environment: WidgetEnvironment): ReactElement => {
  'widget';
  // iOS draws its placeholder without props.
  if (!props.title) {
    return (
      <VStack modifiers={[containerBackground('black', 'widget')]}>
        <Spacer />
      </VStack>
    );
  }
  const line = (words: string, size: number, color: string): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'medium' }),
        foregroundStyle(color),
        lineLimit(size > 20 ? 1 : 2),
        minimumScaleFactor(0.8),
      ]}
    >
      {words}
    </Text>
  );
  const figure = (
    amount: string,
    caption: string,
    color: string,
  ): ReactElement => (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: 1000, alignment: 'leading' })]}
    >
      {amount ? line(amount, 44, color) : null}
      {line(caption, 15, props.textSoft)}
    </VStack>
  );
  const showsDue =
    environment.widgetFamily === 'systemMedium' && props.due !== '';
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[containerBackground(props.page, 'widget')]}
    >
      {line(props.title, 15, props.text)}
      <Spacer />
      <HStack alignment="bottom">
        {figure(props.days, props.daysCaption, props.gold)}
        {showsDue ? figure(props.due, 'due today', props.text) : null}
      </HStack>
    </VStack>
  );
};

export const countdownWidget = createWidget('Countdown', layout);
