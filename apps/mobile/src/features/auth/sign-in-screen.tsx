import { zodResolver } from "@hookform/resolvers/zod";
import { Button, IconButton, Message, ScrollScreen, Text } from "@rodbook/ui";
import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";

import { TextField } from "../../forms/text-field";
import { useSession, useSessionState } from "../../state/app-context";
import { WaitingShareMessage } from "../documents/components/waiting-share-message";
import { ACCOUNT_DISABLED_MESSAGE, describeSignInError } from "./describe-sign-in-error";

const credentialsSchema = z.object({
  login: z.string().trim().min(1, "Enter your email or username."),
  password: z.string().min(1, "Enter your password."),
});

export function SignInScreen(): ReactNode {
  const session = useSession();
  const state = useSessionState();
  const insets = useSafeAreaInsets();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: {
      login: state.status === "expired" ? state.account.user.email : "",
      password: "",
    },
  });
  const signIn = useMutation({
    mutationFn: ({ login, password }: z.output<typeof credentialsSchema>) =>
      session.signIn(login, password),
  });
  const submitForm = (): void => void handleSubmit((credentials) => signIn.mutate(credentials))();

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <ScrollScreen>
        <View className="items-center gap-1 pt-10 pb-4">
          <Image
            aria-hidden
            source={require("../../../assets/logo.png")}
            style={{ width: 88, height: 88, marginBottom: 12 }}
          />
          <Text role="heading" variant="display">
            Rodbook
          </Text>
          <Text color="muted-foreground" className="text-center">
            Sign in with the account from your office.
          </Text>
        </View>
        {state.status === "expired" && (
          <Message tone="warning" text="Sign in again to sync. Your work is saved on this phone." />
        )}
        <WaitingShareMessage />
        <TextField
          control={control}
          name="login"
          label="Email or username"
          keyboardType="email-address"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("password")}
        />
        <TextField
          control={control}
          name="password"
          label="Password"
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
              label={isPasswordVisible ? "Hide password" : "Show password"}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {signIn.error && <Message tone="error" text={describeSignInError(signIn.error)} />}
        {signIn.isIdle && state.status === "disabled" && (
          <Message tone="error" text={ACCOUNT_DISABLED_MESSAGE} />
        )}
        <Button label="Sign in" isBusy={signIn.isPending} onPress={submitForm} className="mt-2" />
        {state.status === "expired" && (
          <Button
            label="Keep working offline"
            variant="card"
            onPress={() => session.continueOffline()}
          />
        )}
        <Text color="muted-foreground" className="text-center">
          Forgot your password? Ask your administrator.
        </Text>
      </ScrollScreen>
    </View>
  );
}
