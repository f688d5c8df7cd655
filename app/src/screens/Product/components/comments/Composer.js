import {Keyboard, Platform, TextInput, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {checkField, FIELDS} from '../../../../../../domain/fields.js';
import {formatCount, textLength} from '../../../../../../domain/text.js';
import Button from '../../../../components/common/Button';
import IconButton from '../../../../components/common/IconButton';
import Text from '../../../../components/common/Text';
import {
  MAX_TEXT_SCALE,
  SPACE,
  TOUCH_TARGET,
  TYPE,
} from '../../../../constants/theme';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useKeyboardHeight} from '../../../../hooks/useKeyboardHeight';
import {usePostComment} from '../../../../hooks/usePostComment';
import {themedStyles, useColors} from '../../../../hooks/useTheme';
import {changeDraft, useDraft} from '../../../../state/drafts';
import ComposerNote from './ComposerNote';

const {max: MAX_LENGTH} = FIELDS.comment;
const COUNTER_FROM = MAX_LENGTH - 200;
// Sending the same again would get the same answer.
const FINAL_STATUSES = [403, 404, 413, 422];

const isShortcut = ({key, metaKey, ctrlKey}) =>
  key === 'Enter' && (metaKey || ctrlKey);

/** The field under the comments, for a comment, a reply or an edit. */
const Composer = ({product, inputRef}) => {
  const styles = useStyles();
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  // An open keyboard covers the home bar.
  const paddingBottom = Math.max(useKeyboardHeight() > 0 ? 0 : bottom, 10);
  const draft = useDraft(product.id);
  const {send, isSending, error} = usePostComment(product, draft);

  const {answering, editing} = draft;
  const {text} = editing ?? draft;
  const length = textLength(text);
  const {problem} = checkField(FIELDS.comment, text);
  const canRetry = error && !FINAL_STATUSES.includes(error.status);
  const failure =
    error?.status === 0 ? "That didn't go through." : error?.message;
  const complaint = length > MAX_LENGTH ? problem : failure;
  const label =
    (editing && 'Edit your comment') ||
    (answering ? 'Add a reply' : 'Add a comment');
  useAnnouncement(complaint);

  const change = changes => changeDraft(product.id, changes);
  const submit = () => {
    if (!problem && !isSending) {
      Keyboard.dismiss();
      send();
    }
  };

  return (
    <View style={[styles.composer, {paddingBottom}]}>
      {(editing || answering) && (
        <ComposerNote
          icon={editing ? 'pencil-outline' : 'reply'}
          text={
            editing ? 'Editing your comment' : `Replying to ${answering.name}`
          }
          numberOfLines={1}>
          <IconButton
            icon="close"
            size={18}
            label={editing ? 'Cancel editing' : 'Cancel reply'}
            onPress={() =>
              change(editing ? {editing: null} : {answering: null})
            }
          />
        </ComposerNote>
      )}
      {complaint && (
        <ComposerNote
          role="alert"
          icon="alert-circle-outline"
          color="danger"
          text={complaint}>
          {canRetry && (
            <Button
              small
              variant="plain"
              title="Retry"
              maxScale={1.5}
              onPress={submit}
            />
          )}
        </ComposerNote>
      )}
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={label}
          aria-invalid={Boolean(complaint)}
          placeholder={label}
          placeholderTextColor={colors.inkMuted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          readOnly={isSending}
          value={text}
          onChangeText={typed =>
            change(
              editing ? {editing: {...editing, text: typed}} : {text: typed},
            )
          }
          onKeyPress={({nativeEvent}) => isShortcut(nativeEvent) && submit()}
          style={styles.input}
        />
        <View style={styles.side}>
          {length >= COUNTER_FROM && (
            <Text
              center
              tabular
              variant="small"
              maxScale={1.3}
              color={length > MAX_LENGTH ? 'danger' : 'inkMuted'}>
              {`${formatCount(Math.abs(MAX_LENGTH - length))} ${length > MAX_LENGTH ? 'over' : 'left'}`}
            </Text>
          )}
          <IconButton
            variant="primary"
            icon={editing ? 'check' : 'send'}
            size={22}
            label={editing ? 'Save' : 'Send'}
            disabled={Boolean(problem)}
            busy={isSending}
            onPress={submit}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  composer: {
    gap: SPACE.sm,
    paddingTop: 10,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm},
  input: {
    ...TYPE.input,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: SPACE.lg,
    // iOS ignores `paddingVertical` on a multiline field.
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    borderRadius: TOUCH_TARGET / 2,
    color: colors.ink,
    backgroundColor: colors.canvas,
    // A phone's field grows with its text by itself.
    ...Platform.select({web: {fieldSizing: 'content'}}),
  },
  side: {width: TOUCH_TARGET, gap: SPACE.sm},
}));

export default Composer;
