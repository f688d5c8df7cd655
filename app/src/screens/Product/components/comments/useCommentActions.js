import {useEffect, useMemo, useRef, useState} from 'react';
import {COMMENT_EDIT_MINUTES} from '../../../../../../domain/fields.js';
import ConfirmSheet from '../../../../components/common/ConfirmSheet';
import {openCommentMenu, openMenu} from '../../../../components/safety/actions';
import {serverNow} from '../../../../state/clock';
import {deleteComment} from '../../../../state/comments';
import {changeDraft} from '../../../../state/drafts';
import {currentMemberId} from '../../../../state/session';
import {openSheet, useSheet} from '../../../../state/sheet';
import {MINUTE} from '../../../../utils/dates';

const isEditable = ({createdAt}) =>
  serverNow() - Date.parse(createdAt) < COMMENT_EDIT_MINUTES * MINUTE;

/**
 * What a comment's Reply and "…" do. Replies and edits go to the composer;
 * `subject` is a new `{id}` each time that a comment is taken there.
 */
export const useCommentActions = (productId, inputRef) => {
  const [subject, setSubject] = useState(null);
  const focusedFor = useRef(null);
  // A sheet holds the focus until it has slid away.
  const canFocus = useSheet(sheet => !sheet.content);

  useEffect(() => {
    if (canFocus && focusedFor.current !== subject) {
      inputRef.current.focus();
      focusedFor.current = subject;
    }
  }, [subject, canFocus, inputRef]);

  const actions = useMemo(() => {
    const compose = changes => {
      changeDraft(productId, changes);
      setSubject({id: (changes.editing ?? changes.answering).id});
    };

    const openOwnMenu = comment => {
      const edit = {
        icon: 'pencil-outline',
        label: 'Edit',
        onPress: () => compose({editing: {id: comment.id, text: comment.body}}),
      };
      const remove = {
        icon: 'trash-can-outline',
        label: 'Delete',
        isDanger: true,
        onPress: () =>
          openSheet(ConfirmSheet, {
            title: 'Delete this comment?',
            message: 'Its text is erased for good. Any replies to it stay.',
            confirmTitle: 'Delete comment',
            onConfirm: () => deleteComment(productId, comment.id),
          }),
      };
      openMenu({
        title: 'Your comment',
        items: isEditable(comment) ? [edit, remove] : [remove],
      });
    };

    return {
      reply: ({id, parentId, author}) =>
        compose({
          answering: {id, parentId, name: author.displayName},
          editing: null,
        }),
      openMenu: comment =>
        comment.author.id === currentMemberId()
          ? openOwnMenu(comment)
          : openCommentMenu(comment),
    };
  }, [productId]);

  return {actions, subject};
};
