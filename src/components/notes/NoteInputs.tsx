import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput as NativeTextInput } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { TextInput } from '@/components/ui/TextInput';
import { isBlankNote, type NoteText } from '@/domain/notes';

interface Props {
  text: NoteText;
  onChange: (text: NoteText) => void;
}

/** Fills the free height. The body scrolls itself, which keeps the cursor above the keyboard. */
export function NoteInputs({ text, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const bodyRef = useRef<NativeTextInput>(null);
  return (
    <Card padding="rows" className="mx-4 mt-1 flex-1">
      <TextInput
        variant="cardTitle"
        accessibilityLabel={t('notes.titleField')}
        placeholder={t('notes.titleField')}
        value={text.title}
        onChangeText={(title) => onChange({ ...text, title })}
        autoFocus={isBlankNote(text)}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        className="relative py-3"
      />
      <Divider />
      <TextInput
        ref={bodyRef}
        accessibilityLabel={t('notes.bodyField')}
        placeholder={t('notes.bodyPlaceholder')}
        value={text.body}
        onChangeText={(body) => onChange({ ...text, body })}
        multiline
        autoComplete="off"
        textAlignVertical="top"
        className="relative flex-1 py-3 leading-6"
      />
    </Card>
  );
}
