import {createReadStream} from 'node:fs';
import {OperatorError} from '../../operatorError';

export async function* readText(
  filePath: string,
  encoding: string,
): AsyncGenerator<string> {
  try {
    const decoder = new TextDecoder(encoding, {fatal: true});
    for await (const chunk of createReadStream(filePath)) {
      yield decoder.decode(chunk, {stream: true});
    }
    yield decoder.decode();
  } catch (error) {
    const {code, syscall, message} = error as NodeJS.ErrnoException;
    if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new OperatorError(
        `${filePath} is not ${encoding} text. For a CSV file saved by Chinese Excel, add --encoding gb18030`,
      );
    }
    if (syscall || code === 'ERR_ENCODING_NOT_SUPPORTED') {
      throw new OperatorError(`Cannot read ${filePath}: ${message}`);
    }
    throw error;
  }
}
