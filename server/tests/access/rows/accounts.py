from tests.access.table import EVERYONE, SIGNED_IN, allow_event, allow_operation
from tests.auth.factories import PASSWORD, create_challenge, create_user_with_password


@allow_event("ping", SIGNED_IN)
def build_ping_event(_scenario):
    return {"type": "ping"}


@allow_operation(EVERYONE)
def check_health(scenario):
    return scenario.client.get("/health")


@allow_operation(EVERYONE)
def sign_in_with_password(scenario):
    user = create_user_with_password()
    return scenario.client.post("/auth/password", {"email": user.email, "password": PASSWORD})


@allow_operation(EVERYONE)
def request_magic_link(scenario):
    return scenario.client.post("/auth/magic", {"email": "ana@example.com"})


@allow_operation(EVERYONE)
def verify_sign_in(scenario):
    return scenario.client.post("/auth/verify", {"token": create_challenge("ana@example.com")})


@allow_operation(SIGNED_IN)
def sign_out(scenario):
    return scenario.client.post("/auth/signout")


@allow_operation(SIGNED_IN)
def get_me(scenario):
    return scenario.client.get("/me")


@allow_operation(SIGNED_IN)
def update_me(scenario):
    return scenario.client.patch("/me", {"displayName": "Ana"})


@allow_operation(SIGNED_IN)
def change_password(scenario):
    return scenario.client.put("/me/password", {"newPassword": PASSWORD})


@allow_operation(SIGNED_IN)
def delete_me(scenario):
    return scenario.client.delete("/me")
