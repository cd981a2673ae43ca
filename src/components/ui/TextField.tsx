import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '@/tokens/colors';
import { radius, sizes, space } from '@/tokens/scales';
import { textStyles } from '@/tokens/type';
import { AppText } from './AppText';

interface Props extends TextInputProps {
  label: string;
  problem?: string;
}

export const TextField = ({
  label,
  problem,
  style,
  ...rest
}: Props): ReactElement => (
  <View style={styles.field}>
    <AppText kind="caption" color="textSoft">
      {label}
    </AppText>
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textHint}
      selectionColor={colors.goldDeep}
      style={[inputStyle, Boolean(problem) && styles.invalid, style]}
      {...rest}
    />
    {problem ? (
      <AppText role="alert" kind="caption" color="danger">
        {problem}
      </AppText>
    ) : null}
  </View>
);

export const inputStyle = {
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.name.fontSize,
  minHeight: sizes.control,
  padding: space.md,
  borderRadius: radius.md,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.quiet,
  color: colors.text,
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  invalid: { borderColor: colors.danger },
});
