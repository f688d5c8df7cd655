import {create} from 'zustand';

export const useToast = create(() => ({toast: null}));

/** Shows a sentence for a few seconds, above any sheet, and announces it. */
export const showToast = message => useToast.setState({toast: {message}});

export const clearToast = () => useToast.setState({toast: null});
