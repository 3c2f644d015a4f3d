import { v5 } from 'uuid';

/** The v5 of react-native-uuid differs from RFC 9562: it takes the hash's hexadecimal text for bytes. */
export function computeUuidV5(namespace, name) {
  return v5(name, namespace);
}
