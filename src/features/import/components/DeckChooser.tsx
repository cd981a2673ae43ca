import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Choices } from '@/components/ui/Choices';
import { Panel } from '@/components/ui/Panel';
import { TextField } from '@/components/ui/TextField';
import { sizes } from '@/tokens/scales';
import type { DeckChoice } from '../hooks/useDeckChoice';

export const DeckChooser = ({
  choice,
}: {
  choice: DeckChoice;
}): ReactElement => (
  <Panel>
    {choice.decks.length > 0 ? (
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.decks}
      >
        <Choices<string | null>
          label="Deck"
          options={[
            { value: null, label: 'New deck' },
            ...choice.decks.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={choice.chosenId}
          onChange={choice.choose}
        />
      </ScrollView>
    ) : null}
    {choice.chosenId === null ? (
      <TextField
        label="Deck name"
        value={choice.newName}
        problem={choice.problem}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={choice.setNewName}
      />
    ) : null}
  </Panel>
);

const styles = StyleSheet.create({
  // Part of a row shows, as a sign that there are more.
  decks: { maxHeight: sizes.target * 4 },
});
