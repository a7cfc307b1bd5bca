import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import styled from 'styled-components/native';

import type { PdfDocumentViewProps } from '../services/deviceServices';

const Document = styled(Pdf)`
  flex: 1;
  background-color: transparent;
`;

export function PdfDocumentView({ uri, onError }: PdfDocumentViewProps): ReactElement {
  return <Document source={{ uri }} onError={onError} />;
}
