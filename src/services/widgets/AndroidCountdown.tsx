import type { ReactElement } from 'react';
import {
  type ColorProp,
  FlexWidget,
  TextWidget,
} from 'react-native-android-widget';
import type { WidgetFace } from '@/domain/widgets/snapshot';
import { colors } from '@/tokens/colors';
import { radius, space } from '@/tokens/scales';
import { textStyles } from '@/tokens/type';

const line = (
  text: string,
  kind: 'figure' | 'body',
  color: ColorProp,
): ReactElement => (
  <TextWidget
    text={text}
    maxLines={kind === 'figure' ? 1 : 2}
    truncate="END"
    style={{ fontSize: textStyles[kind].fontSize, fontWeight: '500', color }}
  />
);

const figure = (
  amount: string,
  caption: string,
  color: ColorProp,
): ReactElement => (
  <FlexWidget style={{ flex: 1, width: 0 }}>
    {amount ? line(amount, 'figure', color) : null}
    {line(caption, 'body', colors.textSoft)}
  </FlexWidget>
);

interface Props {
  face: WidgetFace;
  isMedium: boolean;
}

/** Called as a plain function by the library, so it can use no hooks. */
export const AndroidCountdown = ({ face, isMedium }: Props): ReactElement => {
  const due = isMedium ? face.due : '';
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${face.title}, ${face.days} ${face.daysCaption}${due && `, ${due} due today`}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: space.md,
        borderRadius: radius.xl,
        backgroundColor: colors.page,
      }}
    >
      {line(face.title, 'body', colors.text)}
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'flex-end',
        }}
      >
        {figure(face.days, face.daysCaption, colors.gold)}
        {due ? figure(due, 'due today', colors.text) : null}
      </FlexWidget>
    </FlexWidget>
  );
};
