import AsyncStorage from '@react-native-async-storage/async-storage';

export const readSetting = async name =>
  JSON.parse(await AsyncStorage.getItem(name));

export const writeSetting = (name, value) =>
  AsyncStorage.setItem(name, JSON.stringify(value));
