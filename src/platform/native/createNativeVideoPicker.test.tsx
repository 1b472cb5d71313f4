import { Directory, File, Paths } from "expo-file-system";

import { createNativeVideoPicker } from "./createNativeVideoPicker";

it("deletes cached videos and keeps a pending camera photo", async () => {
  const cacheDirectory = new Directory(Paths.cache, "ImagePicker");
  cacheDirectory.create({ intermediates: true });
  for (const fileName of ["android.mp4", "ios.MOV", "camera.jpeg"])
    new File(cacheDirectory, fileName).create();

  await createNativeVideoPicker().deleteCachedVideos();

  expect(cacheDirectory.list().map(({ name }) => name)).toEqual(["camera.jpeg"]);
});
