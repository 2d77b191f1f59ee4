import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { NumberField } from '@/components/ui/NumberField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { FoodFieldName } from '@/domain/foodForms';
import type { FieldProps } from '@/hooks/useValidatedForm';

interface Props {
  getFieldProps: (name: FoodFieldName) => FieldProps<string>;
  focusedField: FoodFieldName | undefined;
  /** Called for the return key of the last field. */
  onSubmitLastField: () => void;
}

/** A food's name, brand and nutrients. The return key moves from field to field. */
export function FoodFields({
  getFieldProps,
  focusedField,
  onSubmitLastField,
}: Props): ReactElement {
  const { t } = useTranslation();
  const brandRef = useRef<TextInput>(null);
  const kcalRef = useRef<TextInput>(null);
  const proteinRef = useRef<TextInput>(null);

  function getInputProps(name: FoodFieldName): TextFieldProps {
    return {
      ...getFieldProps(name),
      label: t(`nutrition.${name}`),
      autoFocus: name === focusedField,
      enterKeyHint: 'next',
      // iOS puts this key above a number pad, and would label it in English.
      inputAccessoryViewButtonLabel: t('common.continue'),
      submitBehavior: 'submit',
    };
  }

  return (
    <>
      <TextField {...getInputProps('name')} onSubmitEditing={() => brandRef.current?.focus()} />
      <TextField
        {...getInputProps('brand')}
        ref={brandRef}
        autoCorrect={false}
        onSubmitEditing={() => kcalRef.current?.focus()}
      />
      <View className="flex-row gap-3">
        <NumberField
          {...getInputProps('kcalPer100')}
          ref={kcalRef}
          unit="kcal"
          className="flex-1"
          onSubmitEditing={() => proteinRef.current?.focus()}
        />
        <NumberField
          {...getInputProps('proteinPer100')}
          ref={proteinRef}
          unit="g"
          className="flex-1"
          onSubmitEditing={onSubmitLastField}
        />
      </View>
    </>
  );
}
