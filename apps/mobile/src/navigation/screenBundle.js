// Every screen but Welcome and Today, by its route's name. In a browser this is a file of its own.
export { NewPasswordScreen as NewPassword } from '../screens/auth/NewPasswordScreen';
export { CalendarScreen as Calendar } from '../screens/calendar/CalendarScreen';
export { CycleScreen as Cycle } from '../screens/cycle/CycleScreen';
export { RoutineDetailScreen as RoutineDetail } from '../screens/routines/RoutineDetailScreen';
export { RoutineEditorScreen as RoutineEditor } from '../screens/routines/RoutineEditorScreen';
export { RoutinesScreen as Routines } from '../screens/routines/RoutinesScreen';
export { StepEditorScreen as StepEditor } from '../screens/routines/StepEditorScreen';
export { TurnsScreen as Turns } from '../screens/routines/TurnsScreen';
export { PaywallScreen as Paywall } from '../screens/settings/PaywallScreen';
export { RefusedChangesScreen as RefusedChanges } from '../screens/settings/RefusedChangesScreen';
export { SettingsScreen as Settings } from '../screens/settings/SettingsScreen';
export { LinksScreen as Links } from '../screens/sharing/LinksScreen';
export { SharePreviewScreen as SharePreview } from '../screens/sharing/SharePreviewScreen';
export { ShareRoutineScreen as ShareRoutine } from '../screens/sharing/ShareRoutineScreen';
export { ProductDetailScreen as ProductDetail } from '../screens/shelf/ProductDetailScreen';
export { ProductEditorScreen as ProductEditor } from '../screens/shelf/ProductEditorScreen';
export { ShelfScreen as Shelf } from '../screens/shelf/ShelfScreen';
