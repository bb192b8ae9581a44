import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {StackParamList} from '../../types/navigation';

export const useAppNavigation = (): NativeStackNavigationProp<StackParamList> =>
  useNavigation<NativeStackNavigationProp<StackParamList>>();
