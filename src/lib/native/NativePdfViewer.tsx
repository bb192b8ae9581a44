import React from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewerProps} from '../../types/device/reports';

const FIT_WIDTH = 0;

const NativePdfViewer: React.FC<PdfViewerProps> = ({uri, label, onError}) => (
  <View aria-label={label} style={styles.viewer}>
    <Pdf
      source={{uri}}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={styles.viewer}
    />
  </View>
);

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: 'transparent'},
});

export default NativePdfViewer;
