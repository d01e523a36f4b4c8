import { waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { deviceExporter } from "@/platform/exporter/deviceExporter";

jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: mockFontFile.uri }),
    }),
  },
}));

function createCachedFile(name: string, text = "") {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

const mockFontFile = createCachedFile("Inter.ttf", "font");

/** Returns the phone's exporter. The mock of expo-print writes the HTML into the PDF file. */
export function setUpDeviceExporter() {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
      uri: createCachedFile("print.pdf", options?.html).uri,
      numberOfPages: 1,
    }));
  });
  return deviceExporter;
}

export async function readSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, options]] = jest.mocked(shareAsync).mock.calls.slice(-1);
  return {
    name: options?.dialogTitle,
    mimeType: options?.mimeType,
    text: await new File(uri).text(),
  };
}
