import {useLinkTo} from '@react-navigation/native';
import {useCallback} from 'react';
import {APP_SCHEME} from '../../../domain/appLinks.js';

/** Opens an `app.sunup://…` link inside the app, in a browser too. */
export const useOpenLink = () => {
  const linkTo = useLinkTo();
  return useCallback(link => linkTo(link.replace(APP_SCHEME, '/')), [linkTo]);
};
