import {Platform} from 'react-native';
import {getBrand, getModel, getVersion} from 'react-native-device-info';
import type {Device} from '../services';

/** Many Android models are bare codes, such as `SM-A155M`, which a member knows only with the brand. */
function withBrand(model: string, brand: string): string {
    const label = model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
    return label.charAt(0).toUpperCase() + label.slice(1);
}

export function readDevice(): Device {
    return {
        appVersion: getVersion(),
        label: Platform.OS === 'android' ? withBrand(getModel(), getBrand()) : getModel(),
        languageTag: new Intl.DateTimeFormat().resolvedOptions().locale,
    };
}
