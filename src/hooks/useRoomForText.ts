import {useWindowDimensions, type ViewStyle} from 'react-native';

/** In a row that wraps: takes the spare width, and sends its neighbours to the next line if less than this is left. */
export function useRoomForText(widthAtNormalSize: number): Pick<ViewStyle, 'flexGrow' | 'flexShrink' | 'flexBasis'> {
    return {flexGrow: 1, flexShrink: 1, flexBasis: widthAtNormalSize * useWindowDimensions().fontScale};
}
