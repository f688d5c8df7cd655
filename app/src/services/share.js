import {Platform, Share} from 'react-native';

/** Offers an address to the system's share sheet. */
export const shareUrl = async ({title, url}) => {
  await Share.share(
    Platform.OS === 'ios' ? {title, url} : {title, message: url},
  );
  return {wasCopied: false};
};
