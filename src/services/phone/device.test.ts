import {Platform} from 'react-native';
import {getBrand, getModel} from 'react-native-device-info';
import {readDevice} from './device';

jest.mock('react-native-device-info', () => ({getBrand: jest.fn(), getModel: jest.fn(), getVersion: jest.fn()}));

test.each([
    {os: 'android', brand: 'samsung', model: 'SM-A155M', label: 'Samsung SM-A155M'},
    {os: 'android', brand: 'motorola', model: 'motorola edge 40', label: 'Motorola edge 40'},
    {os: 'ios', brand: 'Apple', model: 'iPhone 15', label: 'iPhone 15'},
])('model $model is labelled $label', ({os, brand, model, label}) => {
    jest.replaceProperty(Platform, 'OS', os);
    getBrand.mockReturnValue(brand);
    getModel.mockReturnValue(model);

    expect(readDevice().label).toBe(label);
});
