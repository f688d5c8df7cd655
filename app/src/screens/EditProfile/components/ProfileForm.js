import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {FIELDS} from '../../../../../domain/fields.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import HeaderBar from '../../../components/common/HeaderBar';
import OfflineBanner from '../../../components/common/OfflineBanner';
import TextField from '../../../components/common/TextField';
import {SPACE} from '../../../constants/theme';
import {useProfileForm} from '../../../hooks/useProfileForm';
import {openSheet} from '../../../state/sheet';
import {showToast} from '../../../state/toast';
import AvatarPicker from './AvatarPicker';

const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false};

/** The profile's fields under a bar with Save, which the keyboard never covers. */
const ProfileForm = ({title, me}) => {
  const navigation = useNavigation();
  const inputs = useRef({});
  const focus = field => inputs.current[field]?.focus();
  const {fieldProps, save, hasUnsavedEdits, isSaving, isSaved} = useProfileForm(
    me,
    focus,
  );

  usePreventRemove(hasUnsavedEdits, ({data}) => {
    Keyboard.dismiss();
    openSheet(ConfirmSheet, {
      title: 'Discard your changes?',
      message: "What you typed hasn't been saved.",
      confirmTitle: 'Discard',
      onConfirm: () => {
        navigation.dispatch(data.action);
        return {error: null};
      },
    });
  });

  useEffect(() => {
    if (isSaved) {
      showToast('Profile saved.');
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const field = (name, next) => ({
    ...fieldProps(name),
    ref: input => {
      inputs.current[name] = input;
    },
    ...(next && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focus(next),
    }),
  });

  return (
    <>
      <HeaderBar
        title={title}
        actions={
          <Button
            small
            title="Save"
            maxScale={1.5}
            busy={isSaving}
            onPress={save}
            style={styles.save}
          />
        }
      />
      <OfflineBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <AvatarPicker me={me} />
        <Card style={styles.fields}>
          <TextField
            {...field('displayName', 'handle')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <TextField
            {...field('handle', 'bio')}
            {...AS_TYPED}
            hint={`${FIELDS.handle.min} to ${FIELDS.handle.max} letters, digits, _ or -. It is part of your profile's link.`}
          />
          <TextField
            {...field('bio')}
            multiline
            max={FIELDS.bio.max}
            placeholder="What do you make, and for whom?"
          />
          <TextField
            {...field('websiteUrl')}
            {...AS_TYPED}
            inputMode="url"
            autoComplete="url"
            placeholder="example.com"
            enterKeyHint="done"
            onSubmitEditing={save}
          />
        </Card>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  save: {minWidth: 72, marginRight: 10},
  content: {paddingVertical: SPACE.md},
  fields: {gap: SPACE.lg, paddingVertical: SPACE.lg},
});

export default ProfileForm;
