import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { growsWithText, size, space, useColors } from '../../../styles';
import { IconButton } from '../common/Button';
import { Field, FieldContext, useInputStyles } from './Field';
import { Icon } from '../common/Icon';

/** A bare input. `end` is a button inside its right edge. */
export function Input({ label, icon, end, error, style, onChange, value, ref, ...props }) {
  const input = useInputStyles();
  const colors = useColors();
  const { remarkId, inputRef } = useContext(FieldContext);
  const element = useRef(null);
  useImperativeHandle(ref, () => element.current, []);
  useImperativeHandle(inputRef, () => element.current, []);
  return (
    <View>
      <TextInput
        ref={element}
        aria-label={label}
        aria-describedby={remarkId}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        placeholderTextColor={colors.placeholder}
        style={[
          input.box,
          input.text,
          styles.input,
          props.multiline && styles.growing,
          icon && styles.afterIcon,
          end && styles.beforeEnd,
          error && input.invalid,
          style,
        ]}
        {...props}
      />
      {icon && (
        <View style={[styles.edge, styles.start]}>
          <Icon name={icon} tone="muted" />
        </View>
      )}
      {end && <View style={[styles.edge, styles.end]}>{end}</View>}
    </View>
  );
}

export function TextField({ label, hint, error, paragraphs, ...props }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        label={label}
        error={error}
        multiline={paragraphs}
        style={paragraphs && styles.paragraphs}
        {...props}
      />
    </Field>
  );
}

export function PasswordField({ isNew, ...props }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      end={
        <IconButton
          label={isShown ? 'Hide characters' : 'Show characters'}
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { width: '100%', paddingVertical: space.md },
  growing: growsWithText,
  afterIcon: { paddingLeft: size.touch },
  beforeEnd: { paddingRight: size.control },
  paragraphs: { minHeight: size.textArea, textAlignVertical: 'top' },
  edge: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  start: { left: space.md, pointerEvents: 'none' },
  end: { right: space.hair },
});
