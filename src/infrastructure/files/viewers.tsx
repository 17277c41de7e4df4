import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps, PdfViewProps } from '../../domain/adapters/files';

const FIT_WIDTH = 0;

export function PdfView({ uri, label, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <View aria-label={label} style={styles.viewer}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        maxScale={8}
        onLoadComplete={pageCount => onPageChange(1, pageCount)}
        onPageChanged={onPageChange}
        onError={onError}
        style={styles.viewer}
      />
    </View>
  );
}

export function HtmlView({ html, label }: HtmlViewProps): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: 'transparent', flex: 1 },
});
