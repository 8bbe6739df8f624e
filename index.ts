import 'expo-router/entry';
// Android starts this bundle with no screen to redraw a widget, so the handler is registered here.
import './src/device/widgets/widgetBridge';
