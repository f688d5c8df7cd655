import {useState} from 'react';
import {
  checkField,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
  PROFILE_FIELDS,
} from '../../../domain/fields.js';
import {meService} from '../services/meService';
import {pickPhoto} from '../services/photoPicker';
import {patchCached} from '../state/queryClient';
import {showToast} from '../state/toast';
import {useWrite} from './useWrite';

const isAboutField = error => Boolean(error.field);

const showEverywhere = ({
  id,
  displayName,
  handle,
  bio,
  websiteUrl,
  avatarUrl,
}) =>
  patchCached(id, () => ({displayName, handle, bio, websiteUrl, avatarUrl}));

/** The form over the member's profile. `onProblem(field)` names the one to mend. */
export const useProfileForm = (me, onProblem) => {
  const [edits, setEdits] = useState({});
  const [problems, setProblems] = useState({});
  const saving = useWrite({
    request: meService.update,
    onSuccess: showEverywhere,
    isShownInPlace: isAboutField,
  });

  const edited = Object.keys(PROFILE_FIELDS).filter(field => field in edits);
  const problemOf = field =>
    checkField(PROFILE_FIELDS[field], edits[field]).problem;
  const setProblem = (field, problem) =>
    setProblems(others => ({...others, [field]: problem}));

  const showRefusal = ({field, message}) => {
    if (field) {
      setProblem(field, message);
      onProblem(field);
    }
  };

  return {
    fieldProps: field => ({
      label: PROFILE_FIELDS[field].label,
      value: edits[field] ?? me[field],
      error: problems[field],
      onChangeText: text => {
        setEdits(others => ({...others, [field]: text}));
        setProblem(field, undefined);
      },
    }),
    save: () => {
      const faulty = edited.filter(problemOf);
      faulty.forEach(field => setProblem(field, problemOf(field)));
      if (faulty.length > 0) {
        onProblem(faulty[0]);
      } else {
        saving.mutate(edits, {onError: showRefusal});
      }
    },
    hasUnsavedEdits:
      !saving.isSuccess && edited.some(field => edits[field] !== me[field]),
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
  };
};

/** Picks or removes the member's avatar, which is saved at once. */
export const useAvatarChange = () => {
  const [problem, setProblem] = useState(null);
  const {mutate, isPending} = useWrite({
    request: file =>
      file ? meService.setAvatar(file) : meService.removeAvatar(),
    onSuccess: me => {
      showEverywhere(me);
      showToast(me.avatarUrl ? 'Photo saved.' : 'Photo removed.');
    },
    isShownInPlace: isAboutField,
  });

  const save = file => {
    setProblem(null);
    mutate(file, {
      onError: error => isAboutField(error) && setProblem(error.message),
    });
  };

  const pick = async () => {
    const photo = await pickPhoto().catch(() =>
      setProblem(
        "That file couldn't be opened as an image. Choose a PNG, JPEG or WebP.",
      ),
    );
    if (photo?.size > MAX_IMAGE_BYTES) {
      setProblem(`An image can be at most ${MAX_IMAGE_MEGABYTES} MB.`);
    } else if (photo) {
      save(photo.file);
    }
  };

  return {pick, remove: () => save(null), problem, isSaving: isPending};
};
