/** Shares an address, or copies it where the browser has no share sheet. */
export const shareUrl = async ({title, url}) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return {wasCopied: true};
  }
  try {
    await navigator.share({title, url});
  } catch (error) {
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
  return {wasCopied: false};
};
