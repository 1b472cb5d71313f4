import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { DetailStrip, type DetailStripProps } from "./DetailStrip";
import { OverviewScrubber } from "./OverviewScrubber";

export function Timeline(props: Omit<DetailStripProps, "width">): ReactElement {
  const [width, setWidth] = useState(0);
  const { playback, readings, sequence } = props;

  return (
    <View
      testID="timeline"
      className="h-[82px]"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <OverviewScrubber
            playback={playback}
            readings={readings}
            sequence={sequence}
            width={width}
          />
          <DetailStrip {...props} width={width} />
        </>
      )}
    </View>
  );
}
