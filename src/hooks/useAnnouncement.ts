import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak a text when it appears. Live regions would work on Android only. */
export function useAnnouncement(text: string | undefined): void {
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
}
