import { useFocusEffect } from '@react-navigation/native';
import { printer } from '../services/files/printer';

const forgetOnLeaving = () => printer.forget;

/** The printer, which keeps nothing of a page once this screen is left. */
export function usePrinter() {
  useFocusEffect(forgetOnLeaving);
  return printer;
}
